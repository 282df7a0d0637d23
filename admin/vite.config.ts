import react from "@vitejs/plugin-react";
import { defineConfig } from "vitest/config";

const API_URL = process.env.MELTEM_API_URL ?? "http://localhost:3000";

export default defineConfig({
  base: "/admin/",
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  build: {
    rolldownOptions: {
      output: {
        // Browsers keep these libraries cached across releases of the console.
        codeSplitting: {
          groups: [
            {
              name: "libraries",
              test: /node_modules[\\/](axios|i18next|react-dom|react-router)[\\/]/,
            },
          ],
        },
      },
    },
  },
  server: {
    port: 5173,
    strictPort: true,
    // As in production, the console and the API share one origin, and so the session cookie.
    proxy: { "^/(?!admin|$)": API_URL },
  },
  // A zone far from Istanbul exposes code that depends on the machine's own.
  test: { env: { TZ: "America/New_York" } },
});
