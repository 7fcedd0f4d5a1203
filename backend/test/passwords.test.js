import { hash } from "@node-rs/argon2";
import { expect, test } from "vitest";
import { hashPassword, verifyPassword } from "../services/passwords.js";
import { PASSWORD } from "./support/factories.js";

const lowCostHash = await hash(PASSWORD, { memoryCost: 8, timeCost: 1 });

test("a password is hashed with Argon2id", async () => {
    expect(await hashPassword(PASSWORD)).toMatch(/^\$argon2id\$/);
});

test("hashes run one at a time", async () => {
    const firstResult = await Promise.race([
        hashPassword(PASSWORD).then(() => "costly"),
        verifyPassword(lowCostHash, PASSWORD).then(() => "cheap"),
    ]);

    expect(firstResult).toBe("costly");
});

test("a failed hash does not stop later ones", async () => {
    await expect(verifyPassword("not a hash", PASSWORD)).rejects.toThrow();

    expect(await verifyPassword(lowCostHash, PASSWORD)).toBe(true);
});

test("a hash is refused with 503 while 500 are queued", async () => {
    const results = await Promise.allSettled(
        Array.from({ length: 501 }, () => verifyPassword(lowCostHash, PASSWORD)),
    );

    expect(results.at(-1).reason).toMatchObject({ status: 503 });
});
