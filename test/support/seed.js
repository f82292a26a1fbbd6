// Property tests run the same cases every time. SEED=123 tries others.
require('fast-check').configureGlobal({ seed: Number(process.env.SEED ?? 30) });
