/** Returns `request(method, path, body)`, which resolves to the JSON body or throws with `status`. */
export function createApiClient(apiUrl, token) {
  return async function request(method, path, body) {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      const error = new Error(`${method} ${path} returned ${response.status}: ${text}`);
      throw Object.assign(error, { status: response.status });
    }
    return text ? JSON.parse(text) : null;
  };
}

export async function createSessionClient(apiUrl, credentials) {
  const { token } = await createApiClient(apiUrl)('POST', '/auth/sign-in', credentials);
  return createApiClient(apiUrl, token);
}
