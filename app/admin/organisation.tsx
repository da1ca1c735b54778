export { OrganisationScreen as default } from "@/domains/organisation";
