/**
 * Makes a query compiler write LIMIT as a number. Given a bound one, both databases plan a
 * prepared statement afresh every time that it runs.
 */
export const withLiteralLimits = (Compiler) =>
  class extends Compiler {
    visitLimit(node) {
      if (!Number.isInteger(node.limit.value)) return super.visitLimit(node);
      this.append(`limit ${node.limit.value}`);
    }
  };
