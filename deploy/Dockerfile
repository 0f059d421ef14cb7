# From the repository's root: docker build -f deploy/Dockerfile -t respite .

FROM node:24-trixie-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts && npm pack --pack-destination /tmp
# The package's files, with the server's own dependencies at their locked versions.
RUN mkdir /app && tar -xzf /tmp/respite-*.tgz -C /app --strip-components 1 \
  && npm ci --ignore-scripts --omit dev --workspaces=false \
  && mv node_modules /app

FROM node:24-trixie-slim
# pg_dump and pg_restore, of the same major version as the database in compose.yaml.
RUN apt-get update && apt-get install -y --no-install-recommends postgresql-client-17 \
  && rm -rf /var/lib/apt/lists/* \
  && install -d -o node -m 700 /data /backups
COPY --from=build /app /app
RUN ln -s /app/bin/respite.js /usr/local/bin/respite
USER node
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
EXPOSE 4000
HEALTHCHECK --interval=10s --start-period=120s \
  CMD ["node", "-e", "fetch('http://127.0.0.1:4000/api/health').then(({ ok }) => process.exit(+!ok))"]
ENTRYPOINT ["respite"]
CMD ["serve"]
