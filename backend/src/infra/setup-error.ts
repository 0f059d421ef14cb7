/** Something that whoever runs the server must put right. Its message is printed as one line. */
export class SetupError extends Error {}
