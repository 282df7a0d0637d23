import { Module } from "@nestjs/common";
import { RateLimitModule } from "../rate-limit/rate-limit.module.js";

@Module({ imports: [RateLimitModule] })
export class AuthModule {}
