import fc from "fast-check"

// One seed for every property test keeps runs repeatable. PROPERTY_SEED selects other cases.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1854) })
