// Package model holds the request and response types generated from openapi.yaml.
package model

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../../openapi.yaml
