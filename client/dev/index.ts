import { registerApp } from "@/registerApp";
import { nativeServices } from "@/services/native";
import { getDevApiUrl } from "./getDevApiUrl";

registerApp({ ...nativeServices, apiUrl: getDevApiUrl() });
