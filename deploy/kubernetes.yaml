# Set the image and TRUSTED_PROXIES, then route your HTTPS ingress to the Service.
apiVersion: apps/v1
kind: Deployment
metadata:
  name: margent
spec:
  replicas: 3
  selector:
    matchLabels: { app: margent }
  template:
    metadata:
      labels: { app: margent }
    spec:
      automountServiceAccountToken: false
      # Covers the preStop sleep and the request time limit.
      terminationGracePeriodSeconds: 40
      containers:
        - name: backend
          image: registry.example.com/margent-backend:1.2.2
          ports:
            - { name: http, containerPort: 8787 }
          env:
            - { name: THREAD_COUNT, value: "2" }
            # The address range of the ingress controller's pods.
            - { name: TRUSTED_PROXIES, value: 10.0.0.0/8 }
          resources:
            requests: { cpu: "2", memory: 2Gi }
            limits: { memory: 3Gi }
          # Allows ten minutes for the download of the models.
          startupProbe:
            httpGet: { path: /health, port: http }
            periodSeconds: 2
            failureThreshold: 300
          livenessProbe:
            httpGet: { path: /health, port: http }
            timeoutSeconds: 5
          # Keeps serving until the ingress has seen that the pod is ending.
          lifecycle:
            preStop:
              sleep: { seconds: 5 }
          securityContext:
            runAsNonRoot: true
            readOnlyRootFilesystem: true
            allowPrivilegeEscalation: false
            capabilities: { drop: [ALL] }
            seccompProfile: { type: RuntimeDefault }
          volumeMounts:
            - { name: models, mountPath: /models }
      volumes:
        - { name: models, emptyDir: {} }
---
apiVersion: v1
kind: Service
metadata:
  name: margent
spec:
  selector: { app: margent }
  ports:
    - { name: http, port: 80, targetPort: http }
