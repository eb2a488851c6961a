import axe from "axe-core";
import { settle } from "./activity.js";

/** What axe-core finds wrong on the screen. */
export const findViolations = async (page) => {
  await settle(page);
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations, hasMoved } = await page.evaluate(async () => {
    const before = window.activity.framesAnimated;
    const { violations } = await window.axe.run({ resultTypes: ["violations"] });
    return { violations, hasMoved: window.activity.framesAnimated > before };
  });
  // A toast that was fading in meanwhile has no contrast to judge.
  return violations.length > 0 && hasMoved ? findViolations(page) : violations;
};
