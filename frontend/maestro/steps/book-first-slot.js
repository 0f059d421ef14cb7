// The other device of acceptance check 8. Maestro supplies these globals.
/* global http, json, SERVER_URL, OTHER_EMAIL, OTHER_PASSWORD */
const headers = { 'content-type': 'application/json' };
const get = (path) => json(http.get(`${SERVER_URL}/api${path}`, { headers }).body);
const post = (path, body) =>
  json(http.post(`${SERVER_URL}/api${path}`, { headers, body: JSON.stringify(body) }).body);

const { accessToken } = post('/auth/login', { email: OTHER_EMAIL, password: OTHER_PASSWORD });
headers.authorization = `Bearer ${accessToken}`;
const [soonest] = get('/psychologists')
  .items.filter(({ nextSlot }) => nextSlot)
  .sort((a, b) => a.nextSlot.localeCompare(b.nextSlot));
post('/appointments', { psychologistId: soonest.id, start: soonest.nextSlot });
