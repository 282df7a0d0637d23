import { registerApp } from "@/registerApp";
import { nativeServices } from "@/services/native";
import { createFakePushGateway } from "./createFakePushGateway";
import { getDevApiUrl } from "./getDevApiUrl";

registerApp({ ...nativeServices, apiUrl: getDevApiUrl(), pushGateway: createFakePushGateway() });
