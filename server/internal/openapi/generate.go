// Package openapi holds the models and the Gin server generated from openapi.yaml.
package openapi

//go:generate go tool oapi-codegen -config config.yaml ../../openapi.yaml
