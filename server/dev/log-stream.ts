import type { DestinationStream } from "pino";
import { prettyFactory } from "pino-pretty";

// Nest logs one line per module and route at each start, which would scroll the addresses away.
const STARTUP_LINE_PATTERN = /"context":"(InstanceLoader|RoutesResolver|RouterExplorer)"/;

const formatLine = prettyFactory({
  translateTime: "SYS:HH:MM:ss",
  ignore: "pid,hostname,context,req,res",
  messageFormat:
    "{if req.method}{req.method} {req.path} {end}{if res.status}{res.status} {end}{msg}",
  singleLine: true,
});

/** Prints each JSON log line as one line of text. */
export const prettyLogStream: DestinationStream = {
  write(line: string): void {
    if (!STARTUP_LINE_PATTERN.test(line)) {
      process.stdout.write(formatLine(line));
    }
  },
};
