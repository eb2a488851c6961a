/**
 * Makes a query compiler write LIMIT as a number. Given a bound one, both databases plan a
 * prepared statement afresh every time that it runs.
 */
export const withLiteralLimits = (Compiler) =>
  class extends Compiler {
    visitLimit({ limit }) {
      this.append("limit ");
      this.appendImmediateValue(Number(limit.value));
    }
  };
