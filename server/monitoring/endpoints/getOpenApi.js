export default {
  method: "GET",
  url: "/openapi.json",
  config: { public: true },
  schema: {
    summary: "This description of the API",
    response: { 200: { type: "object", additionalProperties: true } },
  },
  handler: async ({ server }) => server.swagger(),
};
