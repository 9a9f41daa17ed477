# Build from the repository root: docker build -f deploy/Dockerfile -t margent-backend .
FROM node:24-trixie-slim
WORKDIR /app

COPY .npmrc package.json package-lock.json ./
COPY apps/backend/package.json apps/backend/
COPY packages/shared/package.json packages/shared/
RUN --mount=type=cache,target=/root/.npm \
    npm ci --omit=dev --workspace=apps/backend --no-audit --no-fund

COPY apps/backend apps/backend
COPY packages/shared packages/shared
RUN install --directory --owner=node --group=node /models

# Without tsx's cache the process writes nothing outside /models, so the root can be read-only.
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8787 MODEL_DIRECTORY=/models TSX_DISABLE_CACHE=1
# With an arena per thread, glibc keeps about 300 MB of freed memory.
ENV MALLOC_ARENA_MAX=2
# The user "node". Kubernetes can verify runAsNonRoot only for a numeric id.
USER 1000:1000
VOLUME /models
EXPOSE 8787

# The start period covers the first download of the models.
HEALTHCHECK --interval=10s --timeout=5s --start-period=10m \
    CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(response => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "--import", "tsx", "apps/backend/src/main.ts"]
