FROM node:24-bookworm-slim AS build
WORKDIR /app
COPY . .
RUN npm ci --omit=dev --include-workspace-root -w server -w panel \
    && npm run build \
    && npm ci --omit=dev -w server \
    && mkdir -p server/node_modules

FROM node:24-bookworm-slim
ENV NODE_ENV=production FILES_DIRECTORY=/data/files
WORKDIR /app
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/server/node_modules server/node_modules
COPY --from=build /app/server/package.json server/
COPY --from=build /app/server/dist server/dist
COPY --from=build /app/panel/dist panel/dist
RUN install -d -o node -g node /data/files
USER node
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4000/health').then((response) => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "server/dist/main.js"]
