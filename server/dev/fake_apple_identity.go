package main

type fakeAppleIdentity struct{}
