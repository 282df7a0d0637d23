import { isDeepStrictEqual } from "node:util";
import { Injectable } from "@nestjs/common";
import type { BookingChange } from "./booking-changes.service.js";
import type { BookingContext, BookingState } from "../booking-context.js";
import type { BookingEdits } from "../booking-requests.schemas.js";
import { type StaySelection, toSelection } from "../rules/booking-selection.js";
import { BookingTermsService } from "../creation/booking-terms.service.js";
import { assertActionAllowed } from "../rules/booking-transitions.js";
import { isAlreadyRequested, needsChangeRequest } from "../rules/change-request-rules.js";

@Injectable()
export class BookingEditsService {
  constructor(private readonly termsService: BookingTermsService) {}

  /** The change that `edits` make, or null if they repeat what is stored, as a retry does. */
  async resolveEdits(
    context: BookingContext,
    state: BookingState,
    edits: BookingEdits,
  ): Promise<BookingChange | null> {
    const note = edits.note === undefined ? state.booking.note : edits.note || null;
    const change = await this.resolveSelectionEdits(context, state, edits);
    if (change) {
      return { ...change, values: { ...change.values, note } };
    }
    return note === state.booking.note ? null : { action: "noteEdited", values: { note } };
  }

  private async resolveSelectionEdits(
    context: BookingContext,
    state: BookingState,
    edits: BookingEdits,
  ): Promise<BookingChange | null> {
    const { booking } = state;
    const editedSelection = toSelection(booking, edits);
    if (isDeepStrictEqual(editedSelection, toSelection(booking))) {
      return null;
    }
    // A passed deadline is reported before any fault of the new selection.
    assertActionAllowed(context, booking, "modified");

    const selection = { ...editedSelection, expectedTotalPrice: edits.expectedTotalPrice };
    const isVisitor = context.actor.type === "visitor";
    if (isVisitor && selection.kind === "room" && needsChangeRequest(booking, selection)) {
      return this.resolveChangeRequest(context, state, selection);
    }
    const values = await this.termsService.resolveTerms(context, selection, state);
    return { action: "modified", values };
  }

  private async resolveChangeRequest(
    context: BookingContext,
    state: BookingState,
    selection: StaySelection,
  ): Promise<BookingChange | null> {
    if (isAlreadyRequested(state.changeRequest, selection)) {
      return null;
    }
    const terms = await this.termsService.resolveStayTerms(context, selection, state);
    const changeRequest = { ...terms, bookingId: state.booking.id, createdAt: context.now };
    return { action: "changeRequested", changeRequest };
  }
}
