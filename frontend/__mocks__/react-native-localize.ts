export const getCountry = jest.fn(() => 'GB');
export const getTimeZone = jest.fn(() => Intl.DateTimeFormat().resolvedOptions().timeZone);
export const uses24HourClock = jest.fn(() => true);
