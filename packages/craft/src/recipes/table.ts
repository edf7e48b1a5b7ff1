import {CROCHET_RECIPES} from './crochet';
import {KNIT_RECIPES} from './knit';

/** The stitches that a photo can be identified as. Their ids never change. */
export const RECIPES = {...KNIT_RECIPES, ...CROCHET_RECIPES};
export type RecipeId = keyof typeof RECIPES;
export const RECIPE_IDS = Object.keys(RECIPES) as RecipeId[];
