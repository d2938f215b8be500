import {
  GOAL_G_PER_KG,
  GUIDE_G_PER_KG,
  KG_PER_LB,
  KJ_PER_KCAL,
  VERDICT_THRESHOLDS,
} from '../constants/nutrition';

const ISSN_POSITION_STAND = {
  citation:
    'Jäger R, Kerksick CM, Campbell BI, et al. (2017). International Society of Sports Nutrition Position Stand: protein and exercise. J Int Soc Sports Nutr 14:20.',
  url: 'https://doi.org/10.1186/s12970-017-0177-8',
};

/**
 * Each reference's title and finding are translated under `sources.items.<key>`. `gramsPerKg` is
 * shown in the user's unit; `values` fill the placeholders of the reference's own `value` text.
 */
export const REFERENCES = [
  { key: 'buildMuscle', gramsPerKg: GOAL_G_PER_KG.buildMuscle, ...ISSN_POSITION_STAND },
  {
    key: 'loseFat',
    gramsPerKg: GOAL_G_PER_KG.loseFat,
    citation:
      'Hector AJ, Phillips SM (2018). Protein Recommendations for Weight Loss in Elite Athletes: A Focus on Body Composition and Performance. Int J Sport Nutr Exerc Metab 28(2):170–177.',
    url: 'https://doi.org/10.1123/ijsnem.2017-0273',
  },
  { key: 'keepMuscle', gramsPerKg: GOAL_G_PER_KG.keepMuscle, ...ISSN_POSITION_STAND },
  {
    key: 'moreProtein',
    gramsPerKg: GOAL_G_PER_KG.moreProtein,
    citation:
      'Phillips SM, Chevalier S, Leidy HJ (2016). Protein “requirements” beyond the RDA: implications for optimizing health. Appl Physiol Nutr Metab 41(5):565–572.',
    url: 'https://doi.org/10.1139/apnm-2015-0550',
  },
  {
    key: 'mealGuide',
    gramsPerKg: GUIDE_G_PER_KG,
    citation:
      'Schoenfeld BJ, Aragon AA (2018). How much protein can the body use in a single meal for muscle-building? Implications for daily protein distribution. J Int Soc Sports Nutr 15:10.',
    url: 'https://doi.org/10.1186/s12970-018-0215-1',
  },
  {
    key: 'density',
    values: VERDICT_THRESHOLDS,
    citation: 'Regulation (EC) No 1924/2006 on nutrition and health claims made on foods, Annex.',
    url: 'https://eur-lex.europa.eu/eli/reg/2006/1924/oj',
  },
  {
    key: 'conversions',
    values: { kilograms: KG_PER_LB, kilojoules: KJ_PER_KCAL },
    citation: 'NIST Special Publication 811, Appendix B.8.',
    url: 'https://www.nist.gov/pml/special-publication-811/nist-guide-si-appendix-b-conversion-factors/nist-guide-si-appendix-b8',
  },
  {
    key: 'kidneys',
    gramsPerKg: 0.8,
    citation:
      'KDIGO (2024). Clinical Practice Guideline for the Evaluation and Management of Chronic Kidney Disease. Kidney Int 105(4S):S117–S314.',
    url: 'https://doi.org/10.1016/j.kint.2023.10.018',
  },
  {
    key: 'packagedFoods',
    citation: 'Open Food Facts, Open Database License (ODbL) 1.0.',
    url: 'https://world.openfoodfacts.org',
  },
  {
    key: 'stapleFoods',
    citation: 'USDA National Nutrient Database for Standard Reference, Legacy (April 2018).',
    url: 'https://fdc.nal.usda.gov/',
  },
];
