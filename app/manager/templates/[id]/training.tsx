export { TrainingCoverageScreen as default } from "@/domains/training";
