FROM golang:1.26.8 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /avens-server ./cmd/server

# The base image has the CA certificates and the time zone database.
FROM gcr.io/distroless/static-debian13:nonroot
COPY --from=build /avens-server /avens-server
# The live heap is small, so the default GOGC collects too often. GOMEMLIMIT bounds the larger heap.
ENV GOGC=400 GOMEMLIMIT=350MiB
EXPOSE 8080
ENTRYPOINT ["/avens-server"]
