DROP TABLE apple_revocations, apple_identities, apple_nonces;
