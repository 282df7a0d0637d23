import { Controller, Get } from "@nestjs/common";
import { FastifyAdapter, type NestFastifyApplication } from "@nestjs/platform-fastify";
import { Test } from "@nestjs/testing";
import { expect, it, onTestFinished } from "vitest";
import { AppModule } from "../../src/app.module.js";
import { parseConfig } from "../../src/config/app-config.js";
import { TEST_ENVIRONMENT } from "../support/test-server.js";

@Controller("undeclared")
class UndeclaredAccessController {
  @Get()
  getSecret() {
    return "secret";
  }
}

it("refuses a route that declares no access level", async () => {
  const module = await Test.createTestingModule({
    imports: [AppModule.forRoot(parseConfig(TEST_ENVIRONMENT))],
    controllers: [UndeclaredAccessController],
  }).compile();
  const app = await module
    .createNestApplication<NestFastifyApplication>(new FastifyAdapter())
    .init();
  onTestFinished(() => app.close());

  const response = await app.inject("/undeclared");

  expect(response.json()).toMatchObject({ status: 403, code: "forbidden" });
});
