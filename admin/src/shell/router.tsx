import { createBrowserRouter } from "react-router";
import { UnavailablePage } from "@/components/UnavailablePage";
import { CrashPage, SectionCrashPage } from "./CrashPage";
import { HomeRedirect } from "./HomeRedirect";
import { LoadingPage } from "./LoadingPage";
import { RoleGate } from "./RoleGate";
import { SessionGate } from "./SessionGate";
import { SECTION_GROUPS } from "./sections";

const sectionRoutes = SECTION_GROUPS.flatMap(group => group.sections).map(section => ({
  path: section.path,
  element: <RoleGate minimumRole={section.minimumRole} />,
  errorElement: <SectionCrashPage section={section.name} />,
  children: section.routes,
}));

export const router = createBrowserRouter(
  [
    {
      element: <SessionGate />,
      errorElement: <CrashPage />,
      hydrateFallbackElement: <LoadingPage />,
      children: [
        { index: true, element: <HomeRedirect /> },
        ...sectionRoutes,
        { path: "*", element: <UnavailablePage reason="notFound" /> },
      ],
    },
  ],
  // Without its trailing slash, the base matches both /admin and /admin/.
  { basename: import.meta.env.BASE_URL.slice(0, -1) },
);
