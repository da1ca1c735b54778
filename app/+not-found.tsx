export { NotFoundScreen as default } from "@/bootstrap/NotFoundScreen";
