import { readRoute } from "./record.js";

const PAGE_SIZE = 200;

export async function downloadRoutes(api, options) {
  const records = [];
  for (let before = ""; ; before = `&before=${records.at(-1).id}`) {
    const page = await api.get(`/routes?limit=${PAGE_SIZE}${before}`, options);
    records.push(...page.map(readRoute));
    if (page.length < PAGE_SIZE) return records;
  }
}

export async function downloadPoints(api, routeId, options) {
  const points = await api.get(`/routes/${routeId}/points`, options);
  return points.map((point) => {
    const { seq, segment, lat, lon, accuracyM, altitudeM } = point;
    const timestamp = Date.parse(point.timestamp);
    return { seq, segment, lat, lon, accuracyM, altitudeM, timestamp };
  });
}

/** A route that is already gone is as good as deleted. */
export const deleteOnServer = (api, routeId, options) =>
  api.delete(`/routes/${routeId}`, options).catch((error) => {
    if (error.status !== 404 && error.status !== 410) throw error;
  });
