import { Injectable } from "@nestjs/common";
import type { Visitor } from "../access/principals.js";
import { ProblemException } from "../common/problem.js";
import { AccountRepository } from "./account.repository.js";
import type { Account, UpdateAccountRequest } from "./account.schemas.js";

@Injectable()
export class AccountService {
  constructor(private readonly accountRepository: AccountRepository) {}

  async getAccount(visitor: Visitor): Promise<Account> {
    const user = await this.accountRepository.findUser(visitor.id);
    if (!user) {
      throw new ProblemException("unauthenticated", "The account has been deleted");
    }
    return user;
  }

  async updateAccount(visitor: Visitor, changes: UpdateAccountRequest): Promise<Account> {
    if (Object.keys(changes).length > 0) {
      await this.accountRepository.updateUser(visitor.id, changes);
    }
    return this.getAccount(visitor);
  }
}
