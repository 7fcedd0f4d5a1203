import { test as baseTest } from "vitest";
import { createServerFixtures } from "./serverFixtures.js";

export const test = baseTest.extend(createServerFixtures());
