export { NewOrganisationScreen as default } from "@/domains/auth";
