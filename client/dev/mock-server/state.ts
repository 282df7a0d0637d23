import type { FaultState } from "./faults";
import { type AccountState, createAccountState } from "./routes/account";
import { type AuthState, createAuthState } from "./routes/auth";
import { type AvailabilityState, createAvailabilityState } from "./routes/availability";
import { type BookingsState, createBookingsState } from "./routes/bookings";
import { type CatalogueState, createCatalogueState } from "./routes/catalogue";
import { createEnquiriesState, type EnquiriesState } from "./routes/enquiries";
import { createMapState, type MapState } from "./routes/map";
import { createNotificationsState, type NotificationsState } from "./routes/notifications";
import { createPlanState, type PlanState } from "./routes/plan";
import { createWaitlistState, type WaitlistState } from "./routes/waitlist";

export type MockState = FaultState &
  AuthState &
  AccountState &
  AvailabilityState &
  BookingsState &
  CatalogueState &
  EnquiriesState &
  MapState &
  NotificationsState &
  PlanState &
  WaitlistState;

export function createMockState(): MockState {
  return {
    fault: null,
    ...createAuthState(),
    ...createAccountState(),
    ...createAvailabilityState(),
    ...createBookingsState(),
    ...createCatalogueState(),
    ...createEnquiriesState(),
    ...createMapState(),
    ...createNotificationsState(),
    ...createPlanState(),
    ...createWaitlistState(),
  };
}
