# Builds react-native-audio-api's core and JSI host objects as a Node addon.
# ../build.ts sets NODE_MODULES and NODE_INCLUDE_DIRECTORY.
cmake_minimum_required(VERSION 3.20)
project(audioapi_addon C CXX)
set(CMAKE_CXX_STANDARD 20)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)
set(LIBRARY_ROOT ${NODE_MODULES}/react-native-audio-api/common/cpp)
set(REACT_COMMON ${NODE_MODULES}/react-native/ReactCommon)
set(API ${LIBRARY_ROOT}/audioapi)

file(GLOB_RECURSE UNITY_SOURCES ${API}/core/*.cpp ${API}/dsp/*.cpp ${API}/HostObjects/*.cpp
  ${API}/jsi/*.cpp ${API}/events/*.cpp ${API}/utils/events/*.cpp)
list(FILTER UNITY_SOURCES EXCLUDE REGEX "AudioRecorderHostObject|FileWriter|RecorderCallback")
set(SEPARATE_SOURCES ${API}/utils/CircularOverflowableAudioArray.cpp
  ${API}/utils/MiniaudioImplementation.cpp ${API}/libs/miniaudio/MiniAudioDecoding.cpp
  ${API}/libs/pffft/pffft.c ${API}/dsp/r8brain/fft/pffft_double.c ${REACT_COMMON}/jsi/jsi/jsi.cpp)
set_source_files_properties(${SEPARATE_SOURCES} PROPERTIES SKIP_UNITY_BUILD_INCLUSION ON)

add_library(core STATIC ${UNITY_SOURCES} ${SEPARATE_SOURCES})
set_target_properties(core PROPERTIES UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 12)
target_include_directories(core PUBLIC platform ${LIBRARY_ROOT} ${REACT_COMMON}/jsi
  ${REACT_COMMON}/callinvoker ${REACT_COMMON})
# The app disables FFmpeg and the static libraries too.
target_compile_definitions(core PUBLIC RN_AUDIO_API_FFMPEG_DISABLED=1
  RN_AUDIO_API_STATIC_EXTERNAL_LIBS_DISABLED=1 RN_AUDIO_API_ENABLE_WORKLETS=0 NDEBUG)
if(CMAKE_SYSTEM_PROCESSOR STREQUAL "x86_64")
  target_compile_definitions(core PUBLIC HAVE_X86_SSE2=1)
endif()
target_compile_options(core PUBLIC -O2 -w
  $<$<COMPILE_LANGUAGE:CXX>:-include${CMAKE_SOURCE_DIR}/StandardHeaders.h>)

add_library(audioapi MODULE addon.cpp)
set_target_properties(audioapi PROPERTIES PREFIX "" SUFFIX ".node")
target_include_directories(audioapi PRIVATE ${NODE_INCLUDE_DIRECTORY})
target_link_libraries(audioapi core pthread dl)
