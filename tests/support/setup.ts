// Jest's workers report failures as JSON, which has no bigint.
Object.assign(BigInt.prototype, {
  toJSON(this: bigint) {
    return `${this}n`;
  },
});
