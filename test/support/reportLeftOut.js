const LEFT_OUT =
  "DATABASE_URL is not set, so the relay's tests on PostgreSQL (test/relay) were left out.";

module.exports = async () => {
  if (process.env.DATABASE_URL) return;
  if (process.env.CI) throw new Error(`${LEFT_OUT} CI has to run them.`);
  console.log(LEFT_OUT);
};
