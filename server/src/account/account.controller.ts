import { Body, Controller, Get, Patch } from "@nestjs/common";
import { CurrentVisitor, VisitorOnly } from "../access/access.decorators.js";
import type { Visitor } from "../access/principals.js";
import { Responds } from "../common/responds.decorator.js";
import {
  type Account,
  accountSchema,
  type UpdateAccountRequest,
  updateAccountRequestSchema,
} from "./account.schemas.js";
import { AccountService } from "./account.service.js";

@Controller("account")
@VisitorOnly()
export class AccountController {
  constructor(private readonly accountService: AccountService) {}

  @Get()
  @Responds(accountSchema)
  getAccount(@CurrentVisitor() visitor: Visitor): Promise<Account> {
    return this.accountService.getAccount(visitor);
  }

  @Patch()
  @Responds(accountSchema)
  updateAccount(
    @CurrentVisitor() visitor: Visitor,
    @Body({ schema: updateAccountRequestSchema }) changes: UpdateAccountRequest,
  ): Promise<Account> {
    return this.accountService.updateAccount(visitor, changes);
  }
}
