import "@mantine/core/styles.layer.css";
import "@mantine/dates/styles.layer.css";
import "@mantine/charts/styles.layer.css";
import "@mantine/notifications/styles.layer.css";
import "./theme/global.css";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { App } from "./App";
import { configureApiClient } from "./core/apiClient";

const container = document.getElementById("root");
if (!container) throw new Error("index.html has no element with the id root");

configureApiClient();
createRoot(container).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
