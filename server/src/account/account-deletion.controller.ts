import { Controller, Delete } from "@nestjs/common";
import { CurrentVisitor, VisitorOnly } from "../access/access.decorators.js";
import type { Visitor } from "../access/principals.js";
import { RespondsNoContent } from "../common/responds.decorator.js";
import { AccountDeletionService } from "./account-deletion.service.js";

@Controller("account")
@VisitorOnly()
export class AccountDeletionController {
  constructor(private readonly accountDeletionService: AccountDeletionService) {}

  @Delete()
  @RespondsNoContent()
  deleteAccount(@CurrentVisitor() visitor: Visitor): Promise<void> {
    return this.accountDeletionService.deleteAccount(visitor);
  }
}
