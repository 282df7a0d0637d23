import type { TFunction } from "i18next";
import type { RouteStep } from "@/domain/routing/steps";

function describeWalk(
  { turn, heading, name, staysOnPath, landmark }: RouteStep,
  t: TFunction,
): string {
  if (turn === null) {
    const direction = t(`directions.headings.${heading}`);
    return name
      ? t("directions.steps.headAlong", { direction, name })
      : t("directions.steps.head", { direction });
  }
  if (turn === "straight")
    return name ? t("directions.steps.continueAlong", { name }) : t("directions.steps.continue");

  const bareTurn = t(`directions.turns.${turn}`);
  const action = landmark
    ? t("directions.steps.atLandmark", { action: bareTurn, landmark })
    : bareTurn;
  if (!name) return action;
  return t(staysOnPath ? "directions.steps.stayOn" : "directions.steps.onto", { action, name });
}

function describeConnector(
  kind: "stairs" | "ramp" | "lift",
  { turn, start, end }: RouteStep,
  t: TFunction,
): string {
  const level =
    end.level === 0
      ? t("directions.steps.toGroundLevel")
      : t("directions.steps.toLevel", { level: end.level });
  const slope = end.level > start.level ? "up" : "down";
  const connector = t(`directions.steps.${kind}.${end.level === start.level ? "level" : slope}`, {
    level,
  });
  if (turn === null || turn === "straight") return connector;
  return t("directions.steps.turnAndTake", { action: t(`directions.turns.${turn}`), connector });
}

/** One sentence, such as "Turn right at Keten onto Bazaar Street". */
export function describeStep(step: RouteStep, t: TFunction): string {
  const sentence =
    step.kind === "walk" ? describeWalk(step, t) : describeConnector(step.kind, step, t);
  // The phrases are stored in lower case because their order differs between languages.
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}
