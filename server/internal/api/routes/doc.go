// Package routes holds the Fiber handler interface and route table generated from openapi.yaml.
package routes

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../../openapi.yaml
