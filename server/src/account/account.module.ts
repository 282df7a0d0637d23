import { Module } from "@nestjs/common";
import { AccountDeletionController } from "./account-deletion.controller.js";
import { AccountDeletionRepository } from "./account-deletion.repository.js";
import { AccountDeletionService } from "./account-deletion.service.js";
import { AccountController } from "./account.controller.js";
import { AccountRepository } from "./account.repository.js";
import { AccountService } from "./account.service.js";

@Module({
  controllers: [AccountController, AccountDeletionController],
  providers: [AccountDeletionRepository, AccountDeletionService, AccountRepository, AccountService],
})
export class AccountModule {}
