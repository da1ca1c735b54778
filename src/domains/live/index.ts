export { LiveStatusScreen } from "./screens/LiveStatusScreen";
