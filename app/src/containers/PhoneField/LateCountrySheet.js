export { default } from "./CountrySheet";
