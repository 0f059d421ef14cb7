# Everything on one machine. Settings come from .env: see .env.example and docs/deploying.md.
name: respite

x-service: &service
  restart: unless-stopped
  logging: { driver: local }

x-respite: &respite
  <<: *service
  build: { context: .., dockerfile: deploy/Dockerfile }
  init: true
  env_file: .env
  environment:
    PUBLIC_URL: https://${DOMAIN:?}
    SECRET_KEY: ${SECRET_KEY:?}
    SMTP_URL: ${SMTP_URL:?}
    DATABASE_URL: postgres://respite:${DATABASE_PASSWORD:?}@database/respite
    REDIS_URL: redis://redis:6379
    S3_ENDPOINT: http://storage:8333
    S3_BUCKET: respite
    S3_ACCESS_KEY: respite
    S3_SECRET_KEY: ${S3_SECRET_KEY:?}
    TURN_URL: turn:${DOMAIN}:3478,turn:${DOMAIN}:3478?transport=tcp,turns:${DOMAIN}:5349?transport=tcp
    TURN_SECRET: ${TURN_SECRET:?}
    METRICS_HOST: 0.0.0.0
    METRICS_PORT: 9464
  depends_on:
    database: { condition: service_healthy }
    storage: { condition: service_healthy }
    redis: { condition: service_started }

services:
  nginx:
    <<: *service
    image: nginx:1.30
    ports: ['80:80', '443:443']
    volumes:
      - ./nginx/nginx.conf:/etc/nginx/nginx.conf:ro
      - ./nginx/instances.conf:/etc/nginx/instances.conf:ro
      - ./tls:/etc/nginx/tls:ro
    depends_on: [app]

  app:
    <<: *respite
    scale: ${INSTANCES:-2}
    stop_grace_period: 30s

  backup:
    <<: *respite
    entrypoint: [sh, -c]
    command:
      - while true; do sleep 86400 & until respite backup /backups; do sleep 600; done; wait; done
    # Unhealthy once the newest backup is 26 hours old.
    healthcheck:
      test: find /backups -maxdepth 1 -name 'respite-*Z' -mmin -1560 | grep -q .
      interval: 10m
      start_period: 1h
    volumes: [backups:/backups]
    depends_on:
      app: { condition: service_healthy }

  database:
    <<: *service
    image: postgres:17
    # By default a failed statement is logged with its values.
    command: -c max_connections=200 -c log_error_verbosity=terse -c log_min_error_statement=panic
    shm_size: 256mb
    environment:
      POSTGRES_USER: respite
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U respite
      interval: 5s
      start_period: 60s

  redis:
    <<: *service
    image: redis:7
    # It carries nothing that must last, and chat passes through it.
    command: [--save, '']

  storage:
    <<: *service
    image: chrislusf/seaweedfs:4.18
    # Only the S3 port asks for credentials, so the others stay on loopback. The low threshold
    # clears deleted files off the disk soon.
    command: >-
      server -dir=/data -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false
      -master.garbageThreshold=0.0001 -volume.max=0 -master.volumeSizeLimitMB=1024
      -s3 -s3.ip.bind=0.0.0.0 -s3.port.iceberg=0
    environment:
      AWS_ACCESS_KEY_ID: respite
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_KEY}
    volumes: [storage:/data]
    # Healthy once the bucket is there, which this makes the first time.
    healthcheck:
      test: >-
        echo s3.bucket.list | weed shell | grep -q respite ||
        { echo s3.bucket.create -name respite | weed shell; false; }
      interval: 10s
      start_period: 120s

  relay:
    <<: *service
    image: coturn/coturn:4.6
    network_mode: host
    # Root, to read the certificate’s key. nginx has port 443 on this machine.
    user: root
    command:
      - -c
      - /etc/coturn/turnserver.conf
      - --realm=${DOMAIN}
      - --static-auth-secret=${TURN_SECRET}
      - --external-ip=${PUBLIC_IP:?}
      - --tls-listening-port=5349
      - --cert=/tls/fullchain.pem
      - --pkey=/tls/privkey.pem
    volumes:
      - ./coturn/turnserver.conf:/etc/coturn/turnserver.conf:ro
      - ./tls:/tls:ro

volumes:
  backups:
  database:
  storage:
