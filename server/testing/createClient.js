/** `request(method, path, body)` → `{status, body, headers}`, as the holder of `token`. */
export const createClient = (url, token) => async (method, path, body) => {
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { "content-type": "application/json" }),
    },
    body: JSON.stringify(body),
  });
  const { headers, status } = response;
  const isJson = headers.get("content-type")?.startsWith("application/json");
  return {
    status,
    headers,
    body: isJson ? await response.json() : (await response.text()) || null,
  };
};
