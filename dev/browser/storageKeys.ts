// The end-to-end tests set these localStorage keys before the app starts.
export const API_URL_KEY = 'preview.apiUrl';
export const TOKEN_KEY = 'preview.token';
