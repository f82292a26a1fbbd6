import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { carbFields, type Jetting, STANDARD_CARB, STANDARD_FUEL } from './carb';
import table from './recommendationTable.json';

const rowSchema = z
  .object({
    engineBrand: z.string(),
    engineModel: z.string(),
    baseMainJet: carbFields.mainJet,
    baseIdleJet: carbFields.idleJet,
    idleDiffuser: carbFields.idleDiffuser,
    needle: carbFields.needle,
    clipPos: carbFields.clipPos,
    atomiser: carbFields.atomiser,
    airScrewTurns: carbFields.airScrewTurns,
    slideCutaway: carbFields.slideCutaway,
    refAirDensity: z.number(),
    /** Names a text under `recommendations.sources`, which the app shows with the row. */
    source: z.enum(['commonStartingPoint']),
  })
  .transform(
    ({ engineBrand, engineModel, source, baseMainJet, baseIdleJet, refAirDensity, ...parts }) => {
      const jetting: Jetting = {
        carb: { ...STANDARD_CARB, ...parts, mainJet: baseMainJet, idleJet: baseIdleJet },
        fuel: STANDARD_FUEL,
        airDensity: refAirDensity,
      };
      return { engineBrand, engineModel, source, ...jetting };
    },
  );

export type Recommendation = z.infer<typeof rowSchema>;

export const RECOMMENDATIONS: readonly Recommendation[] = z.array(rowSchema).parse(table);

export const ENGINE_BRANDS: readonly string[] = uniq(RECOMMENDATIONS.map((row) => row.engineBrand));

export function recommendationsOf(engineBrand: string): Recommendation[] {
  return RECOMMENDATIONS.filter((row) => row.engineBrand === engineBrand);
}

export function findRecommendation(
  engineBrand: string,
  engineModel: string,
): Recommendation | undefined {
  return recommendationsOf(engineBrand).find((row) => row.engineModel === engineModel);
}
