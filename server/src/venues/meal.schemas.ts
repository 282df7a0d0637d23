import { z } from "zod";
import { mealEnum } from "../database/schema/tables.js";

export const mealSchema = z.enum(mealEnum.enumValues).meta({ id: "Meal" });
