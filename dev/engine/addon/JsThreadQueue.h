// Runs tasks from any thread on Node's event loop, without keeping the process alive.
#pragma once

#include <node_api.h>

class JsThreadQueue {
 public:
  using Task = std::function<void()>;

  explicit JsThreadQueue(napi_env env) {
    napi_value name;
    napi_create_string_utf8(env, "audioapi", NAPI_AUTO_LENGTH, &name);
    napi_create_threadsafe_function(
        env, nullptr, nullptr, name, 0, 1, this, handleClose, nullptr, runTask, &function_);
    napi_unref_threadsafe_function(env, function_);
  }

  /// Does nothing after Node's environment has closed, which library threads can outlive.
  void enqueueTask(Task task) {
    std::scoped_lock lock(mutex_);
    if (function_ == nullptr) return;
    napi_call_threadsafe_function(function_, new Task(std::move(task)), napi_tsfn_nonblocking);
  }

 private:
  static void runTask(napi_env env, napi_value, void *, void *data) {
    if (env == nullptr) return;
    std::unique_ptr<Task> task(static_cast<Task *>(data));
    (*task)();
  }
  static void handleClose(napi_env, void *data, void *) {
    auto &queue = *static_cast<JsThreadQueue *>(data);
    std::scoped_lock lock(queue.mutex_);
    queue.function_ = nullptr;
  }

  std::mutex mutex_;
  napi_threadsafe_function function_;
};
