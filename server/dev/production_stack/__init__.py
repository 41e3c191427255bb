"""Runs the production entry point on the services of .ci/services, for tests and benchmarks."""
