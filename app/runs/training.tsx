export { StepTrainingScreen as default } from "@/domains/training";
