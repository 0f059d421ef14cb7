export default { SERVER_URL: process.env.TEST_SERVER_URL ?? 'http://127.0.0.1:9' };
