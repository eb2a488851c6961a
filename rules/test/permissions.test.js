import assert from "node:assert/strict";
import { test } from "node:test";
import { DUTIES, PERMISSIONS, may, mayAt } from "#rules/permissions";

const staff = (duties, projectIds = null) => ({ standing: "staff", duties, projectIds });
const EVERY_MIX = DUTIES.reduce(
  (mixes, duty) => mixes.flatMap((mix) => [mix, [...mix, duty]]),
  [[]],
);

test("several duties allow at a project exactly what one of them allows there", () => {
  for (const duties of EVERY_MIX.filter((mix) => mix.length > 0)) {
    for (const permission of Object.keys(PERMISSIONS)) {
      for (const projectId of ["own", "other"]) {
        const allows = (some) => mayAt(staff(some, ["own"]), permission, projectId);
        const byOne = duties.some((duty) => allows([duty]));
        assert.equal(allows(duties), byOne, `${duties} ${permission} ${projectId}`);
      }
    }
  }
});

test("duties give nothing to someone who is not staff, or no longer is", () => {
  for (const standing of ["owner", "member", "applicant", "renewing", "deactivated"]) {
    for (const permission of Object.keys(PERMISSIONS)) {
      assert.equal(may({ standing, duties: DUTIES }, permission), may({ standing }, permission));
    }
  }
});

test("a misspelt permission is an error, and not a quiet no", () => {
  assert.throws(() => may(staff(DUTIES), "runDesks"), /No permission "runDesks"/);
});
