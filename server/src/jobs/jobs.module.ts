import { Global, Module } from "@nestjs/common";
import { JobWorker } from "./job-worker.js";

@Global()
@Module({ providers: [JobWorker], exports: [JobWorker] })
export class JobsModule {}
